import { Children, Fragment } from 'react';
import { View } from 'react-native';
import styles from '../styles/components/listStyles';

/** A white card of a few rows with dividers. Use PagedList for a list that can grow. */
export default function RowGroup({ children }) {
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
