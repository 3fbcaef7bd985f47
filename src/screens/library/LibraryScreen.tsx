import { FlashList } from '@shopify/flash-list';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { searchEntries } from '../../core/catalog/search';
import type { SourceEntry } from '../../core/catalog/sourceEntry';
import { listOf, ltr } from '../../ui/arabic/bidi';
import { PROFILE_BADGES } from '../../ui/arabic/profiles';
import { Button } from '../../ui/Button';
import { Badge } from '../../ui/Callout';
import { Field } from '../../ui/Field';
import { Stack } from '../../ui/layout';
import { LinkRow } from '../../ui/Page';
import { SystemMark } from '../../ui/SystemMark';
import { Text } from '../../ui/Text';
import { SPACE, useColors, useIsWide } from '../../ui/theme';
import { open } from '../shell/navigation';
import { Frame } from '../shell/Screen';
import { useStores } from '../shell/stores';

const SourceRow = memo(function SourceRow({ entry }: { entry: SourceEntry }) {
  const colors = useColors();
  const { id, name, vendor, arch, extractProfile } = entry;
  const badge = PROFILE_BADGES[extractProfile];
  return (
    <View style={[styles.row, { backgroundColor: colors.page, borderColor: colors.rule }]}>
      <LinkRow
        title={ltr(name)}
        detail={listOf([vendor, arch])}
        label={[name, vendor, arch, badge.label].join('، ')}
        mark={<SystemMark id={id} />}
        onPress={() => open(`/library/${id}`)}
      >
        <Badge {...badge} />
      </LinkRow>
    </View>
  );
});

function NoMatch() {
  return (
    <Stack style={styles.padded}>
      <Text variant="strong" isCentered>
        لا يوجد نظام بهذا الاسم
      </Text>
      <Text color="faint" isCentered>
        جرّب اسمًا أقصر، أو نزّل الصورة من رابطها.
      </Text>
      <Button icon="link" label="نزّل من رابط" onPress={() => open('/link')} />
    </Stack>
  );
}

const SourceList = memo(function SourceList({ query }: { query: string }) {
  const { catalog } = useStores();
  const entries = useMemo(() => searchEntries(catalog.entries, query), [catalog, query]);
  return (
    <FlashList
      // The list lays out its first rows in one go, so it starts with one.
      data={useDeferredValue(entries, entries.slice(0, 1))}
      numColumns={useIsWide() ? 2 : 1}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <SourceRow entry={item} />}
      ListEmptyComponent={NoMatch}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
});

export function LibraryScreen() {
  const [query, setQuery] = useState('');
  return (
    <Frame title="المكتبة" step="image">
      <View style={styles.padded}>
        <Field
          label="ابحث في المكتبة"
          placeholder="ابحث باسم النظام أو ناشره"
          inputMode="search"
          maxLength={100}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <SourceList query={useDeferredValue(query)} />
    </Frame>
  );
}

const styles = StyleSheet.create({ padded: { padding: SPACE.l }, row: { flexGrow: 1, borderTopWidth: 1 } });
