import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../../components/common';

export function SkillList({
  skills,
}: {
  skills: string[];
}): ReactElement | null {
  return skills.length === 0 ? null : (
    <View style={styles.list}>
      {skills.map(skill => (
        <Badge key={skill} label={skill} tone="neutral" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
