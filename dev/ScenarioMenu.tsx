import { useState, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, Text } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Touchable } from '../src/components/Touchable';
import { COLORS } from '../src/constants/theme';
import { SCENARIO_NAMES, type ScenarioName } from './scenarios';

interface ScenarioMenuProps {
  /** Undefined selects the data stored on the phone. */
  onSelect: (scenario: ScenarioName | undefined) => void;
}

/** Drawn over the app, because Expo Go's developer menu does not list DevSettings items. */
export function ScenarioMenu({ onSelect }: ScenarioMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectScenario(scenario: ScenarioName | undefined): void {
    setIsOpen(false);
    onSelect(scenario);
  }

  return (
    <>
      <Touchable
        aria-label="Scenarios"
        hitSlop={8}
        style={styles.tab}
        onPress={() => setIsOpen(true)}
      >
        <Text style={styles.label}>⋮</Text>
      </Touchable>
      <Modal visible={isOpen} animationType="slide" onRequestClose={() => setIsOpen(false)}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.menu}>
            <ScrollView>
              <MenuItem label="Data on this phone" onPress={() => selectScenario(undefined)} />
              {SCENARIO_NAMES.map((name) => (
                <MenuItem key={name} label={name} onPress={() => selectScenario(name)} />
              ))}
            </ScrollView>
            <MenuItem label="Close" onPress={() => setIsOpen(false)} />
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

function MenuItem({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable style={styles.item} onPress={onPress}>
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Narrower than the screens' side margin, so that it covers no content.
  tab: {
    position: 'absolute',
    top: '45%',
    end: 0,
    width: 16,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopStartRadius: 8,
    borderBottomStartRadius: 8,
    backgroundColor: COLORS.dark.border,
  },
  menu: { flex: 1, backgroundColor: COLORS.dark.background },
  item: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: COLORS.dark.border,
  },
  label: { fontSize: 17, color: COLORS.dark.text },
});
