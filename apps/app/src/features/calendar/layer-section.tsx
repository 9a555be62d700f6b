import { LAYERS, setLayerHidden } from '@all-one/domain/layers';
import type { ReactNode } from 'react';
import { useCommandContext } from '../../services';
import { IconTile, ListRow, SectionHeader, useMutations } from '../../ui';
import { useLayers } from './use-layer-items';

export function LayerSection(): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const layers = useLayers();
  return (
    <>
      {layers.length > 0 && <SectionHeader title="Also show, only to you" />}
      {layers.map(({ name, isHidden }) => (
        <ListRow
          key={name}
          title={LAYERS[name].label}
          leading={<IconTile name={LAYERS[name].icon} color={LAYERS[name].color} />}
          selection={{ role: 'checkbox', isSelected: !isHidden }}
          onPress={() => transact(setLayerHidden(context, name, !isHidden))}
        />
      ))}
    </>
  );
}
