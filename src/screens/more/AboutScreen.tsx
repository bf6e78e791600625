import {Card, Divider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {createLogoSvg} from '../../assets/logo';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import DetailRow from '../../components/DetailRow';
import MenuRow from '../../components/MenuRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useDevice} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import {useLegalLinks, useServerVersionQuery} from '../../queries/account';
import {DATA_CREDITS} from './dataCredits';

/** ML Kit's terms require the app to tell its users this. */
const SCANNER_DISCLOSURE = {
  title: 'Google ML Kit',
  description:
    'Reads codes on your phone. It sends Google usage and performance metrics, but no images.',
  url: 'https://developers.google.com/ml-kit/terms',
};

export default function AboutScreen(): ReactElement {
  const {appInfo, links} = useDevice();
  const {data: serverVersion, isError} = useServerVersionQuery();
  const handleOpenUrl = useAction((url: string) => links.openUrl(url));
  const legalLinks = useLegalLinks();

  const renderLink = ({
    title,
    description,
    url,
  }: {
    title: string;
    description?: string;
    url: string;
  }): ReactElement => (
    <MenuRow
      key={title}
      title={title}
      subtitle={description}
      trailingElement={<AppIcon name="open-in-new" size={20} />}
      onPress={() => handleOpenUrl(url)}
    />
  );

  return (
    <Screen>
      <ScrollContent>
        <Card>
          <View style={styles.brand}>
            <SvgXml xml={createLogoSvg()} width={72} height={72} aria-hidden />
            <AppText variant="headline" role="heading">
              Cartpenny
            </AppText>
            <AppText color="secondaryText" isCentered>
              Lists, scans, coupons and cash back
            </AppText>
          </View>
          <Divider />
          <DetailRow
            label="App version"
            value={`${appInfo.version} (${appInfo.buildNumber})`}
          />
          <DetailRow
            label="Server version"
            value={serverVersion ?? (isError ? 'Unavailable' : 'Checking…')}
          />
        </Card>
        <RowGroup title="Privacy">
          {[...legalLinks, SCANNER_DISCLOSURE].map(renderLink)}
        </RowGroup>
        <RowGroup title="Data credits">{DATA_CREDITS.map(renderLink)}</RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {alignItems: 'center', gap: 4, paddingVertical: 8},
});
