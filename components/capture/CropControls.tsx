import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import {
  CROP_EDGES,
  FULL_CROP,
  isFullCrop,
  moveCropEdge,
  type Crop,
  type CropEdge,
} from '@/utils/crop';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const STEP_FRACTION = 0.02;
const INWARD_DIRECTIONS = { left: 1, top: 1, right: -1, bottom: -1 };

interface Props {
  crop: Crop;
  onChange: (crop: Crop) => void;
  onDone: () => void;
}

/** Crops with buttons, for those who cannot drag the handles. */
export function CropControls({ crop, onChange, onDone }: Props): ReactNode {
  const [selectedEdge, setSelectedEdge] = useState<CropEdge>('left');

  function trimEdge(stepCount: number): void {
    const offset = stepCount * STEP_FRACTION * INWARD_DIRECTIONS[selectedEdge];
    const trimmedCrop = moveCropEdge(crop, selectedEdge, offset);
    AccessibilityInfo.announceForAccessibility(describeTrim(trimmedCrop, selectedEdge));
    onChange(trimmedCrop);
  }

  return (
    <>
      <View role="radiogroup" aria-label={translate('capture.crop.edge')} style={styles.edges}>
        {CROP_EDGES.map((edge) => (
          <Chip
            key={edge}
            label={translate(`capture.crop.edges.${edge}`)}
            isSelected={edge === selectedEdge}
            onPress={() => setSelectedEdge(edge)}
          />
        ))}
      </View>
      <View style={styles.row}>
        <IconButton
          icon="remove-circle-outline"
          color="accent"
          label={translate('capture.crop.trimLess')}
          onPress={() => trimEdge(-1)}
        />
        <Text color="textSecondary" isCentered style={styles.amount}>
          {describeTrim(crop, selectedEdge)}
        </Text>
        <IconButton
          icon="add-circle-outline"
          color="accent"
          label={translate('capture.crop.trimMore')}
          onPress={() => trimEdge(1)}
        />
      </View>
      <View style={styles.row}>
        <Button
          label={translate('capture.crop.reset')}
          variant="outline"
          isDisabled={isFullCrop(crop)}
          onPress={() => onChange(FULL_CROP)}
          style={styles.button}
        />
        <Button label={translate('common.done')} onPress={onDone} style={styles.button} />
      </View>
    </>
  );
}

function describeTrim(crop: Crop, edge: CropEdge): string {
  const percentage = Math.round(100 * Math.abs(crop[edge] - FULL_CROP[edge]));
  return translate('capture.crop.trimmed', { percentage });
}

const styles = StyleSheet.create({
  edges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  amount: { minWidth: 120, flexShrink: 1 },
  button: { flex: 1 },
});
