import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollContent from '../../components/ScrollContent';
import {useFullBrightness} from '../../hooks/useFullBrightness';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {CouponPanel, LoyaltyCardPanel} from './codePanels';
import type {CheckoutPage} from './useCodeGroups';

const DRAG_THRESHOLD = 12;
const MIN_SWIPE_DISTANCE = 50;

interface CodePagerProps extends PropsWithChildren {
  /** Must not be empty. */
  pages: CheckoutPage[];
  initialPageId?: string;
  onDone(): void;
}

/** Shows one code at a time, so that the register cannot read an adjacent one. */
export default function CodePager({
  pages,
  initialPageId,
  onDone,
  children,
}: CodePagerProps): ReactElement {
  // An id keeps the code on screen while a sync adds or removes other pages.
  const [pageId, setPageId] = useState(initialPageId ?? pages[0]!.id);
  const [translateX] = useState(() => new Animated.Value(0));
  const page = pages.find(({id}) => id === pageId) ?? pages[0]!;
  const pageIndex = pages.indexOf(page);
  const isLastPage = pageIndex === pages.length - 1;
  useFullBrightness();
  useKeepAwake(page.id);

  function moveSelection(offset: number): void {
    setPageId((pages[pageIndex + offset] ?? page).id);
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({translationX}) => translateX.setValue(translationX / 2))
    .onEnd(({translationX}) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        moveSelection(-Math.sign(translationX));
      }
    })
    .onFinalize(() => translateX.setValue(0));

  return (
    <>
      <ScrollContent>
        {children}
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <Animated.View style={[styles.page, {transform: [{translateX}]}]}>
            {'card' in page ? (
              <LoyaltyCardPanel key={page.id} card={page.card} />
            ) : (
              <CouponPanel key={page.id} offer={page.offer} code={page.code} />
            )}
          </Animated.View>
        </GestureDetector>
      </ScrollContent>
      <ScreenFooter>
        {pages.length > 1 && (
          <AppText variant="label" isCentered aria-live="polite">
            {pageIndex + 1} of {pages.length}
          </AppText>
        )}
        <Row isWrapping>
          {pages.length > 1 && (
            <AppButton
              type="outline"
              title="Previous"
              isDisabled={pageIndex === 0}
              style={styles.button}
              onPress={() => moveSelection(-1)}
            />
          )}
          <AppButton
            title={isLastPage ? 'Done' : 'Next'}
            style={styles.button}
            onPress={isLastPage ? onDone : () => moveSelection(1)}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1},
  button: {flexGrow: 1, minWidth: '46%'},
});
