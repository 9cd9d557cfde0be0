import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChronotypeEmblem } from '@/components/chronotype/ChronotypeEmblem';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { CHRONOTYPES } from '@/lib/domain/chronotypeResult';

export function QuizInvitation(): ReactElement {
  return (
    <ListCard>
      <ListItem
        leading={
          <View style={styles.emblems}>
            {CHRONOTYPES.map((chronotype) => (
              <ChronotypeEmblem key={chronotype} chronotype={chronotype} size={EMBLEM_SIZE} />
            ))}
          </View>
        }
        title="Find your rhythm"
        subtitle="Five short questions"
        onPress={() => router.navigate('/quiz')}
      />
    </ListCard>
  );
}

const EMBLEM_SIZE = 28;

const styles = StyleSheet.create({
  emblems: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, width: EMBLEM_SIZE * 2 + 2 },
});
