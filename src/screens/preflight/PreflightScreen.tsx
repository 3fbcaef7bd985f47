import { useFocusEffect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { files, size } from '../../ui/arabic/numbers';
import { PROFILE_LIMITS } from '../../ui/arabic/profiles';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/Checkbox';
import { Fill, Row } from '../../ui/layout';
import { LinkRow, Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { TextList } from '../../ui/TextList';
import { GetAgainButton } from '../shared/GetAgainButton';
import { withImage } from '../shared/withImage';
import { open, openFromHome } from '../shell/navigation';
import { Screen } from '../shell/Screen';
import { useStores } from '../shell/stores';
import { DestinationChecks } from './DestinationChecks';
import { ImageChecks, type PreflightProps } from './ImageChecks';
import { Requirements } from './Requirements';

const Details = observer(function Details({ preflight }: PreflightProps) {
  const plan = preflight.planned?.plan;
  return (
    <>
      {plan && preflight.imageBlockers.length === 0 && (
        <Page isRuled>
          <LinkRow
            icon="files"
            title="ما سيُنسخ"
            detail={`${files(plan.files.length)}، ${size(plan.totalBytes)}`}
            onPress={() => open('/files?of=plan')}
          />
        </Page>
      )}
      {Boolean(plan?.skipped.length) && (
        <Text variant="small" color="faint">
          لا يعرف FAT32 الاختصارات: يُنسخ ما يشير منها إلى ملف، ويُترك الباقي.
        </Text>
      )}
      <Page title="الحدود">
        <TextList items={PROFILE_LIMITS[preflight.image.inspection?.extractProfile ?? 'none']} />
      </Page>
    </>
  );
});

const Actions = observer(function Actions({ preflight }: PreflightProps) {
  const { extraction } = useStores();
  const { check, isChecking, isDrivePrepared, canStart } = preflight;
  const needsDestination = !isDrivePrepared || !check || check.blockers.length > 0;

  async function start() {
    if (await extraction.start()) openFromHome('/extraction');
  }

  const startButton = (
    <Button
      kind={needsDestination ? 'plain' : 'main'}
      label={check?.hasPartialCopy ? 'أكمل الاستخراج' : 'ابدأ الاستخراج'}
      isDisabled={!canStart || extraction.work !== undefined}
      isBusy={isChecking && !needsDestination}
      onPress={start}
    />
  );
  if (!needsDestination) return startButton;
  return (
    <>
      <Checkbox
        label="جهّزت الفلاشة"
        isChecked={isDrivePrepared}
        onChange={(isTicked) => preflight.choose({ isDrivePrepared: isTicked })}
      />
      <Row gap="s">
        <Fill>
          <Button
            kind="main"
            label="اختر الوجهة"
            isDisabled={!isDrivePrepared}
            isBusy={isChecking}
            onPress={() => preflight.chooseFolder()}
          />
        </Fill>
        <Fill>{startButton}</Fill>
      </Row>
    </>
  );
});

export const PreflightScreen = withImage(function PreflightScreen({ image }) {
  const { extraction } = useStores();
  useFocusEffect(useCallback(() => void extraction.openPreflight(image), [extraction, image]));
  const preflight = extraction.preflight?.image === image ? extraction.preflight : undefined;
  const isHopeless = image.nextStep === 'get-again' || Boolean(preflight?.planned?.plan.obstacles.length);
  return (
    <Screen
      title="قبل الاستخراج"
      step="extraction"
      resultKey={preflight?.check?.facts.identity ?? preflight?.folderProblem?.code}
      aside={preflight && <Details preflight={preflight} />}
      action={preflight && <Actions preflight={preflight} />}
    >
      {preflight && (
        <>
          <DestinationChecks preflight={preflight} />
          <ImageChecks preflight={preflight} />
          {isHopeless && <GetAgainButton image={image} />}
          {!isHopeless && preflight.planProblem && (
            <Button icon="retry" label="أعد المحاولة" onPress={() => preflight.recheck()} />
          )}
          <Requirements preflight={preflight} />
        </>
      )}
    </Screen>
  );
});
