// A titled card of settings rows.
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/constants/layout';

export function SettingsRow({ preview, ...props }) {
  const trailing = (
    <>
      {preview}
      <Icon name="chevron-forward" color="textSecondary" />
    </>
  );
  return <ListRow trailing={trailing} {...props} />;
}

export function SettingsGroup({ title, children }) {
  return (
    <View style={styles.group}>
      <AppText variant="captionStrong" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </AppText>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { paddingHorizontal: 6 },
  card: { gap: 0, paddingVertical: 0, paddingRight: spacing.md },
});
