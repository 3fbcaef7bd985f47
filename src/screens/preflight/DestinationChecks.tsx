import { observer } from 'mobx-react-lite';
import { ltr } from '../../ui/arabic/bidi';
import { size } from '../../ui/arabic/numbers';
import { Button } from '../../ui/Button';
import { Callout, ProblemCallout } from '../../ui/Callout';
import { Checkbox } from '../../ui/Checkbox';
import { LinkRow, Page } from '../../ui/Page';
import { WorkProgress } from '../shared/WorkProgress';
import { useStores } from '../shell/stores';
import type { PreflightProps } from './ImageChecks';

export const DestinationChecks = observer(function DestinationChecks({ preflight }: PreflightProps) {
  const { extraction } = useStores();
  const { check, folderProblem } = preflight;
  const { work } = extraction;
  if (!check) return <ProblemCallout reason={folderProblem} />;
  if (work && extraction.job?.state !== 'running') {
    return (
      <Page>
        <WorkProgress label="جارٍ فحص النسخة الناقصة وحذفها" work={work} />
        <Button label="ألغِ الحذف" onPress={() => work.cancel()} />
      </Page>
    );
  }

  const { name, freeBytes } = check.facts;
  return (
    <>
      <Page isRuled title="الوجهة">
        <LinkRow
          icon={check.mayBeDrive ? 'drive' : 'folder'}
          title={ltr(name)}
          detail={`${freeBytes === undefined ? '' : `المتاح ${size(freeBytes)}. `}اضغط لتغييرها.`}
          onPress={() => preflight.chooseFolder()}
        />
      </Page>
      {check.blockers.map((reason) => (
        <ProblemCallout key={reason.code} reason={reason} />
      ))}
      {check.needsConfirmation && (
        <Callout
          tone="caution"
          title="نظام ملفات الوجهة غير معروف"
          body="الهاتف لا يكشفه للتطبيقات. إن كانت فلاشة فيجب أن تكون بنظام FAT32، وأن تختارها هي لا مجلدًا فيها."
        >
          <Checkbox
            label="تأكدت من ذلك"
            isChecked={preflight.isFat32Confirmed}
            onChange={(isFat32Confirmed) => preflight.choose({ isFat32Confirmed })}
          />
        </Callout>
      )}
      {check.hasPartialCopy && (
        <Callout
          tone="info"
          title="في الوجهة نسخة ناقصة من هذه الصورة"
          body="كتبها التطبيق من قبل. يمكنك إكمالها، فتبقى الملفات السليمة ويُنسخ الباقي."
        >
          <Button
            kind="danger"
            icon="remove"
            label="احذف النسخة الناقصة"
            onPress={() => extraction.removePartialCopy()}
          />
        </Callout>
      )}
    </>
  );
});
