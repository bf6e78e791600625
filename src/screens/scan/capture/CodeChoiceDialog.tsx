import {getScanTitle, parseScanContent} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppDialog from '../../../components/AppDialog';
import {CODE_FORMAT_LABELS} from '../../../components/codes/formatLabels';
import MenuRow from '../../../components/MenuRow';
import type {DecodedCode} from '../../../device';
import {getContentAppearance} from '../contentTypes';

interface CodeChoiceDialogProps {
  /** Codes with distinct values. */
  codes: DecodedCode[];
  onSelect(code: DecodedCode): void;
  onClose(): void;
}

export default function CodeChoiceDialog({
  codes,
  onSelect,
  onClose,
}: CodeChoiceDialogProps): ReactElement {
  const styles = useStyles();
  return (
    <AppDialog title={`Choose one of ${codes.length} codes`} onCancel={onClose}>
      {codes.map(code => {
        const content = parseScanContent(code.rawValue, code.format);
        const {icon, label} = getContentAppearance(content);
        return (
          <View key={code.rawValue} style={styles.choice}>
            <MenuRow
              icon={icon}
              title={getScanTitle(content)}
              subtitle={`${label} · ${CODE_FORMAT_LABELS[code.format]}`}
              trailingElement={null}
              onPress={() => onSelect(code)}
            />
          </View>
        );
      })}
    </AppDialog>
  );
}

const useStyles = makeStyles(({colors}) => ({
  choice: {borderRadius: 8, backgroundColor: colors.input},
}));
