import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../../../components/AppText';
import CodeImage from '../../../components/codes/CodeImage';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import {useDialogs} from '../../../context/DialogContext';
import {useDevice} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import CheckoutButton from '../../checkout/CheckoutButton';

export default function CouponCode({
  offerId,
  code,
}: {
  offerId: string;
  code: string;
}): ReactElement {
  const styles = useStyles();
  const {clipboard} = useDevice();
  const {showToast} = useDialogs();
  const handleCopy = useAction(async () => {
    await clipboard.copyText(code);
    showToast('Code copied');
  });
  return (
    <View style={styles.coupon}>
      <AppText variant="title" role="heading" isCentered>
        Show this at checkout
      </AppText>
      <CodeImage value={code} format="code128" />
      <Row gap={0} style={styles.codeRow}>
        <AppText variant="headline" selectable style={styles.code}>
          {code}
        </AppText>
        <IconButton
          icon="content-copy"
          label="Copy code"
          color="link"
          onPress={() => handleCopy()}
        />
      </Row>
      <CheckoutButton type="clear" pageId={offerId} style={styles.button} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  coupon: {
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: 8,
    borderRadius: 8,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.link,
  },
  codeRow: {justifyContent: 'center', marginTop: -8},
  button: {marginTop: -12},
  code: {flexShrink: 1, letterSpacing: 1},
}));
