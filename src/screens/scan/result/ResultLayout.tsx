import {
  formatDateTime,
  getScanKind,
  getScanTitle,
  isLoyaltyCard,
  isSignInSecret,
} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import type {ComponentProps, PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import CodeImage from '../../../components/codes/CodeImage';
import {CODE_FORMAT_LABELS} from '../../../components/codes/formatLabels';
import {layoutStyles} from '../../../components/layoutStyles';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import ScreenFooter from '../../../components/ScreenFooter';
import ScrollContent from '../../../components/ScrollContent';
import type {Scan} from '../../../stores/scanStore';
import CheckoutButton from '../../checkout/CheckoutButton';
import AddToListButton from '../AddToListButton';
import ScanLabelActions from '../ScanLabelActions';
import ScanThumbnail from '../ScanThumbnail';
import {useScanAppearance} from '../useScanAppearance';

interface ResultLayoutProps extends PropsWithChildren {
  scan: Scan;
  mainAction: ComponentProps<typeof AppButton>;
}

/** What every result has around its own details: the type, the code and the actions. */
export default function ResultLayout({
  scan,
  mainAction,
  children,
}: ResultLayoutProps): ReactElement {
  const {icon, label, name, retailer} = useScanAppearance(scan);
  const isSecret = isSignInSecret(scan.rawValue);
  return (
    <>
      <ScrollContent>
        <Card>
          <Row gap={12}>
            <ScanThumbnail icon={icon} retailer={retailer} size={44} />
            <View style={layoutStyles.fill}>
              <AppText variant="title" role="heading">
                {name ?? label}
              </AppText>
              {name !== null && (
                <AppText color="secondaryText">{label}</AppText>
              )}
              <AppText variant="caption" color="secondaryText">
                {formatDateTime(scan.scannedAt)}
              </AppText>
            </View>
          </Row>
          {children}
          {isSecret && (
            <Notice
              tone="info"
              icon="lock"
              message="This code can unlock an account, so it stays on this phone and never syncs."
            />
          )}
        </Card>
        <Card>
          <CodeImage value={scan.rawValue} format={scan.format} />
          <AppText variant="caption" color="secondaryText" isCentered>
            {CODE_FORMAT_LABELS[scan.format]}
          </AppText>
        </Card>
        <ScanLabelActions
          scan={scan}
          isCardCandidate={getScanKind(scan.content) === 'text'}
        />
      </ScrollContent>
      <ScreenFooter>
        <Row isWrapping>
          {isLoyaltyCard(scan) ? (
            <>
              <AppButton
                {...mainAction}
                type="outline"
                style={styles.secondaryAction}
              />
              <CheckoutButton
                title="Show at checkout"
                type="solid"
                pageId={scan.id}
                style={styles.mainAction}
              />
            </>
          ) : (
            <>
              {!isSecret && (
                <AddToListButton
                  type="outline"
                  text={getScanTitle(scan.content)}
                  style={styles.secondaryAction}
                />
              )}
              <AppButton {...mainAction} style={styles.mainAction} />
            </>
          )}
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  secondaryAction: {flexGrow: 1},
  mainAction: {flexGrow: 4},
});
