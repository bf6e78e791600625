import {replaceUnprintableCharacters} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';
import type {ContentField} from './contentFields';
import {useCopyText} from './useCopyText';

export default function FieldRow({label, value}: ContentField): ReactElement {
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <Row gap={0} style={styles.row}>
      <View style={layoutStyles.fill}>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="large" selectable>
          {replaceUnprintableCharacters(value)}
        </AppText>
      </View>
      <IconButton
        icon="content-copy"
        label={`Copy: ${label}`}
        style={styles.copyButton}
        onPress={() => copyText(value)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  row: {
    alignItems: 'flex-start',
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  copyButton: {marginRight: -12, marginVertical: -5},
}));
