import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { SPACE, useColors } from '../../constants/theme';

/** Pull to refresh, which refetches every mounted query. */
export function useRefreshControl() {
  const queryClient = useQueryClient();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries() {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refetchQueries}
      tintColor={colors.action}
      colors={[colors.action]}
      progressBackgroundColor={colors.card}
    />
  );
}

/** The scrolling body of a Page, with the gutter and the gap between cards. Forms set `isForm`. */
export function Scroll({ isForm, ...props }) {
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={isForm ? undefined : refreshControl}
      tabIndex={0}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, padding: SPACE.gutter, paddingBottom: SPACE.xxl },
});
