import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../design/theme';
import { spacing } from '../design/tokens';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** One surface of rows with dividers between them. */
export function ListGroup({ title, children }: ListGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card style={styles.surface}>
        {rows.map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { gap: spacing.sm },
  surface: { gap: 0, padding: 0 },
  divider: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.border },
}));
