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
import {useServerVersionQuery} from '../../queries/account';
import {DATA_CREDITS} from './dataCredits';

export default function AboutScreen(): ReactElement {
  const {appInfo, links} = useDevice();
  const {data: serverVersion, isError} = useServerVersionQuery();
  const handleOpenUrl = useAction((url: string) => links.openUrl(url));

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
        <RowGroup title="Data credits">
          {DATA_CREDITS.map(({title, description, url}) => (
            <MenuRow
              key={url}
              title={title}
              subtitle={description}
              trailingElement={<AppIcon name="open-in-new" size={20} />}
              onPress={() => handleOpenUrl(url)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {alignItems: 'center', gap: 4, paddingVertical: 8},
});
