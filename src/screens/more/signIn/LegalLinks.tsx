import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import {useDevice} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import {useLegalLinks} from '../../../queries/account';

export default function LegalLinks(): ReactElement | null {
  const {links} = useDevice();
  const legalLinks = useLegalLinks();
  const handleOpenUrl = useAction((url: string) => links.openUrl(url));
  if (legalLinks.length === 0) {
    return null;
  }
  return (
    <View>
      <AppText variant="caption" color="secondaryText" isCentered>
        By signing in, you agree to our
      </AppText>
      <Row isWrapping gap={0} style={styles.links}>
        {legalLinks.map(({title, url}) => (
          <AppButton
            key={title}
            type="clear"
            title={title}
            onPress={() => handleOpenUrl(url)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({links: {justifyContent: 'center'}});
