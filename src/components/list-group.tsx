import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../theme';

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a group's card, for rows that a virtualized list renders separately. */
export function ListGroupItem({
  isFirst,
  isLast,
  children,
}: ListGroupItemProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

/** A card of rows with separators. Each direct child element is one row. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
