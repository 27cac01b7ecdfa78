import { View } from 'react-native';

import { Button } from '@/components/Button';
import { cardStyles } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { HeaderButton } from '@/components/HeaderButton';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SplitView } from '@/components/layout/SplitView';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useNow';
import { useUnreadCounts } from '@/screens/messages/useUnreadCounts';
import type { Child } from '@/types/api';

import { ChildDetailPane } from './ChildDetailScreen';
import { ChildListRow } from './ChildListRow';
import { selectChild } from './childSelection';
import { useChildList } from './useChildList';

export function ChildrenScreen() {
  const navigation = useAppNavigation();
  const { hasTwoPanes } = useLayout();
  const today = useToday();
  const unreadCounts = useUnreadCounts();
  const list = useChildList();
  const { children, selectedChild, searchText, archivedCount } = list;
  const openForm = () => navigation.navigate('ChildForm', {});
  const openImport = () => navigation.navigate('ChildImport');
  const importProps = { icon: 'download-outline', label: 'Import from a spreadsheet', onPress: openImport } as const;

  function renderChild(child: Child) {
    const rowProps = { child, today, unreadCount: unreadCounts[child.id] };
    return hasTwoPanes ? (
      <ChildListRow {...rowProps} isSelected={child.id === selectedChild?.id} onPress={() => selectChild(child.id)} />
    ) : (
      <View style={[cardStyles.card, cardStyles.row]}>
        <ChildListRow {...rowProps} onPress={() => navigation.navigate('ChildDetail', { childId: child.id })} />
      </View>
    );
  }

  const archiveFilter = archivedCount > 0 && (
    <SegmentedControl
      label="Show"
      options={[
        { value: false, label: 'Current' },
        { value: true, label: `Archived (${archivedCount})` },
      ]}
      value={list.isArchiveShown}
      onChange={list.setIsArchiveRequested}
    />
  );

  if (list.error || (children && !selectedChild)) {
    return (
      <Screen header={<ScreenHeader title="Children" />}>
        {archiveFilter}
        {list.error ? (
          <ErrorState onRetry={list.retry} />
        ) : (
          <EmptyState title="Nobody on your register" message="Each child’s days, family and records will live here.">
            <Button label="Add a child" icon="add" size="large" onPress={openForm} />
            <Button label="Import from a spreadsheet" variant="text" onPress={openImport} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  return (
    <SplitView
      list={
        <Screen
          variant="fixed"
          header={
            <ScreenHeader
              title="Children"
              actions={hasTwoPanes ? <IconButton {...importProps} variant="soft" /> : <HeaderButton {...importProps} />}
            />
          }
          footer={<Button label="Add a child" icon="add" variant="dashed" size="large" onPress={openForm} />}
        >
          <SearchField label="Search children" value={searchText} onChangeText={list.setSearchText} />
          {archiveFilter}
          <PagedList
            items={children}
            getKey={(child) => child.id}
            renderItem={renderChild}
            emptyState={
              <EmptyState
                isCompact
                title="Nobody by that name"
                message="Check the spelling, or try just the first letters."
              >
                <Button label="Clear search" variant="soft" onPress={() => list.setSearchText('')} />
              </EmptyState>
            }
          />
        </Screen>
      }
      detail={selectedChild && <ChildDetailPane childId={selectedChild.id} />}
    />
  );
}
