import type { FlashListRef } from '@shopify/flash-list';
import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { InputBox } from '@/components/input-box';
import { List } from '@/components/list';
import { Screen } from '@/components/screen';
import { StorageNotice } from '@/components/storage-notice';
import { Heading } from '@/components/text';
import { searchByName } from '@/core/search';
import { presetsDocument } from '@/features/data/documents';
import { space } from '@/theme/tokens';

import { type ListRow, listRows } from './list-rows';
import { ManualRow, PresetRow } from './preset-row';

const notice = <StorageNotice document={presetsDocument} />;

export default function FertilizersScreen(): ReactElement {
  const presets = presetsDocument.useStore((state) => state.records);
  const isReady = presetsDocument.useStore((state) => state.status === 'ready');
  const [query, setQuery] = useState('');
  const search = useMemo(() => searchByName(presets), [presets]);
  const rows = useMemo(
    () => listRows(search(query), { isSearch: query.trim() !== '', isReady }),
    [search, query, isReady],
  );
  const list = useRef<FlashListRef<ListRow>>(null);

  // A preset added while this screen was behind is brought into view, past any search.
  const seen = useRef<number | null>(null);
  useFocusEffect(
    useCallback(() => {
      const wasAdded = seen.current !== null && presets.length > seen.current;
      if (wasAdded && query !== '') return setQuery('');
      seen.current = isReady ? presets.length : null;
      const index = rows.findIndex((row) => row.kind === 'preset' && row.preset.source === 'user');
      if (wasAdded) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }, [presets, isReady, query, rows]),
  );

  return (
    <Screen
      isTab
      isList
      title="Fertilizers"
      trailing={
        <IconButton
          icon="plus"
          color="accent"
          label="Add a fertilizer"
          testID="add-preset"
          onPress={() => router.navigate('/editor')}
        />
      }
      lead={
        <InputBox
          testID="preset-search"
          label="Search fertilizers"
          placeholder="Search"
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          prefix={<Icon name="search" color="muted" size={18} />}
          value={query}
          onChangeText={(text) => {
            setQuery(text);
            list.current?.scrollToOffset({ offset: 0 });
          }}
          style={styles.search}
        />
      }
    >
      <List
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderRow}
        ListHeaderComponent={notice}
      />
    </Screen>
  );
}

function keyOf(row: ListRow): string {
  return row.kind === 'preset' ? row.preset.id : row.text;
}

function kindOf(row: ListRow): string {
  return row.kind;
}

function renderRow({ item }: { item: ListRow }): ReactElement {
  switch (item.kind) {
    case 'manual':
      return <ManualRow />;
    case 'preset':
      return <PresetRow preset={item.preset} />;
    case 'message':
      return <EmptyState>{item.text}</EmptyState>;
    case 'heading':
      return (
        <View style={styles.heading}>
          <Heading>{item.text}</Heading>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  search: { marginBottom: space.sm },
  heading: { paddingTop: space.xs, paddingBottom: 6 },
});
