import type {ListItem} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import ActionPill from '../../../components/ActionPill';
import Row from '../../../components/Row';
import {useServices} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import type {AisleScan} from '../../../stores/tripStore';

const MAX_CHOICE_COUNT = 12;

interface ItemChooserProps {
  scan: AisleScan;
  items: ListItem[];
  onNameRequest(scanId: string): void;
}

/** Names an unknown product with one tap on an unchecked item, or by typing. */
export default function ItemChooser({
  scan,
  items,
  onNameRequest,
}: ItemChooserProps): ReactElement {
  const {aisleScans} = useServices();
  const nameScan = useAction((name: string) =>
    aisleScans.nameScan(scan.id, name),
  );
  return (
    <Row isWrapping style={styles.choices}>
      <ActionPill
        icon="edit"
        title="Type a name"
        onPress={() => onNameRequest(scan.id)}
      />
      {items
        .filter(({checked}) => !checked && scan.target === 'cart')
        .slice(0, MAX_CHOICE_COUNT)
        .map(({id, text}) => (
          <ActionPill
            key={id}
            icon="radio-button-unchecked"
            title={text}
            label={`Check off ${text}`}
            onPress={() => nameScan(text)}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({choices: {rowGap: 0}});
