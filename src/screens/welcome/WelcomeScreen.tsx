import {isSupportedRegion} from '@cartpenny/domain';
import {useIsFocused} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {useEffect, useState, type ReactElement} from 'react';
import {BackHandler, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppButton from '../../components/AppButton';
import IconButton from '../../components/IconButton';
import {layoutStyles} from '../../components/layoutStyles';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import {useAppStore} from '../../context/RuntimeContext';
import {AllergenStep, RetailerStep} from './choiceSteps';
import IntroductionStep from './IntroductionStep';
import PageDots from './PageDots';

export default function WelcomeScreen({
  onFinish,
}: {
  onFinish(): void;
}): ReactElement {
  const styles = useStyles();
  const region = useAppStore('session', state => state.region);
  const [steps] = useState(
    isSupportedRegion(region)
      ? [IntroductionStep, RetailerStep, AllergenStep]
      : [IntroductionStep, AllergenStep],
  );
  const [stepIndex, setStepIndex] = useState(0);
  const Step = steps[stepIndex]!;
  const isLastStep = stepIndex === steps.length - 1;
  const canGoBack = useIsFocused() && stepIndex > 0;

  useEffect(() => {
    if (Platform.OS !== 'android' || !canGoBack) {
      return undefined;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => listener.remove();
  }, [canGoBack, stepIndex]);

  return (
    <View style={[styles.page, {paddingTop: useSafeAreaInsets().top}]}>
      <Screen>
        <Row style={styles.header}>
          <View style={styles.headerStart}>
            {canGoBack && (
              <IconButton
                icon="arrow-back"
                label="Back"
                onPress={() => setStepIndex(stepIndex - 1)}
              />
            )}
          </View>
          <PageDots pageCount={steps.length} pageIndex={stepIndex} />
          <View style={styles.headerEnd}>
            <AppButton type="clear" title="Skip" onPress={onFinish} />
          </View>
        </Row>
        <View style={layoutStyles.fill}>
          <Step />
        </View>
        <ScreenFooter>
          {isLastStep ? (
            <AppButton title="Done" onPress={onFinish} />
          ) : (
            <AppButton
              title={stepIndex === 0 ? 'Get started' : 'Next'}
              onPress={() => setStepIndex(stepIndex + 1)}
            />
          )}
        </ScreenFooter>
      </Screen>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.card},
  header: {padding: 4},
  headerStart: {flex: 1, alignItems: 'flex-start'},
  headerEnd: {flex: 1, alignItems: 'flex-end'},
}));
