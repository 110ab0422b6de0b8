import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padded={false} style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs } });
