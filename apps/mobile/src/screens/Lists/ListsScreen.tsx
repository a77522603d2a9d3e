import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListNameForm } from '../../components/lists/ListNameForm';
import { ListProblemBanners, SyncStatusBanner } from '../../components/lists/SyncNotices';
import { useListNameForm } from '../../components/lists/useListNameForm';
import { Sheet } from '../../components/Sheet';
import { useListActions } from '../../hooks/useListActions';
import { useLists } from '../../hooks/useLists';
import type { ListsStackParamList } from '../../navigation/types';
import { createThemedStyles, spacing } from '../../theme';
import { ListCard } from './ListCard';
import { ListsPlaceholder } from './ListsPlaceholder';

export function ListsScreen({
  navigation,
}: NativeStackScreenProps<ListsStackParamList, 'Lists'>): ReactElement {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const lists = useLists((state) => state.lists);
  const sync = useLists((state) => state.sync);
  const { checkListLimit, createList } = useListActions();
  const nameForm = useListNameForm();
  const [isCreating, setIsCreating] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const openList = useCallback(
    (listId: string) => navigation.navigate('ListDetail', { listId }),
    [navigation],
  );

  function startCreating(): void {
    if (checkListLimit()) {
      setIsCreating(true);
    }
  }

  function handleCreate(name: string): void {
    setIsCreating(false);
    createList(name);
  }

  async function refreshLists(): Promise<void> {
    setIsRefreshing(true);
    await sync();
    setIsRefreshing(false);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <AppText variant="largeTitle" role="heading">
          {t('title')}
        </AppText>
        <Button size="small" icon={faPlus} label={t('newList')} onPress={startCreating} />
      </View>

      {lists.length === 0 ? (
        <ListsPlaceholder bottomInset={tabBarHeight} />
      ) : (
        <FlashList
          data={lists}
          keyExtractor={(list) => list.id}
          // The key keeps a recycled card from showing another list's open menu or swipe action.
          renderItem={({ item }) => <ListCard key={item.id} list={item} onPress={openList} />}
          ListHeaderComponent={
            <>
              <SyncStatusBanner showsIdleStatus style={styles.banner} />
              {lists
                .filter((list) => list.rejection || list.overflowPlaceIds.length > 0)
                .map((list) => (
                  <ListProblemBanners key={list.id} list={list} style={styles.banner} />
                ))}
            </>
          }
          // A new list appears at the top, where it must not be scrolled out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: tabBarHeight }}
          refreshing={isRefreshing}
          onRefresh={() => void refreshLists()}
        />
      )}

      <Sheet isVisible={isCreating} title={t('newList')} onClose={() => setIsCreating(false)}>
        <ListNameForm form={nameForm} submitLabel={t('name.create')} onSubmit={handleCreate} />
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  banner: { marginBottom: spacing.md },
}));
