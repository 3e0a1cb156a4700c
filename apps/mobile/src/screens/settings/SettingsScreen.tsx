import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Group, Row, ScrollScreen } from '@/components/common';
import { Database, Info } from '@/components/icons';
import { StorageNotice } from '@/components/StorageNotice';
import type { ScreenProps } from '@/navigation/routes';
import { SPACE } from '@/theme';
import { AppearanceGroup } from './AppearanceGroup';
import { AppLockRow } from './AppLockRow';
import { DefaultsGroup } from './DefaultsGroup';
import { DeleteDataGroup } from './DeleteDataGroup';
import { EmailField } from './EmailField';
import { NameField } from './NameField';
import { SubscriptionGroup } from './SubscriptionGroup';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  // Remounts the fields after "Delete all data", which discards their drafts.
  const [deletionCount, setDeletionCount] = useState(0);
  return (
    <ScrollScreen>
      <StorageNotice />
      <Group title="You">
        <Card key={deletionCount} style={styles.fields}>
          <EmailField />
          <NameField />
        </Card>
      </Group>
      <DefaultsGroup />
      <AppearanceGroup />
      <SubscriptionGroup />
      <Group title="Data">
        <AppLockRow />
        <Row
          icon={Database}
          label="Back up and restore"
          onPress={() => navigation.navigate('Data')}
        />
      </Group>
      <Group title="About">
        <Row icon={Info} label="About Preread" onPress={() => navigation.navigate('About')} />
      </Group>
      <DeleteDataGroup onDeleted={() => setDeletionCount(deletionCount + 1)} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.md } });
