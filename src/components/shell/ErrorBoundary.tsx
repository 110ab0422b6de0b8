import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyView } from '@/components/common/EmptyView';
import { colors, spacing } from '@/constants/theme';
import { i18n } from '@/i18n/i18n';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Replaces a tree that threw while rendering. Restarting mounts it afresh, at the first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View style={styles.screen}>
        <EmptyView
          illustration="error"
          title={i18n.t('account.crash.title')}
          message={i18n.t('account.crash.message')}
          action={{ label: i18n.t('account.crash.restart'), onPress: () => this.setState({ hasFailed: false }) }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({ screen: { flex: 1, padding: spacing.gutter, backgroundColor: colors.background } });
