import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Card } from '../../atoms';

interface ProfileCardProps {
  details: string[];
  name: string;
}

export function ProfileCard({ details, name }: ProfileCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <Avatar name={name} size={56} />
      <View style={styles.text}>
        <AppText numberOfLines={3} variant="button">
          {name}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} numberOfLines={3} tone="secondary" variant="subtitle">
            {detail}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row' },
  text: { flex: 1 },
});
