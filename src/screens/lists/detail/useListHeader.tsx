import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {useLayoutEffect} from 'react';
import {useWindowDimensions} from 'react-native';
import AppHeaderTitle from '../../../components/AppHeaderTitle';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import {MIN_TOUCH_SIZE} from '../../../context/theme';
import {useAction} from '../../../hooks/useAction';

/** Back, Share, the menu and their margins. The default title leaves room for only one button at the right. */
const BUTTONS_WIDTH = 3 * MIN_TOUCH_SIZE + 24;

function createHeaderOptions(
  listName: string | undefined,
  maxWidth: number,
  onShare: () => void,
  onOpenMenu: () => void,
): NativeStackNavigationOptions {
  const title = listName ?? 'List';
  return {
    title,
    headerTitle: () => (
      <AppHeaderTitle style={{maxWidth}}>{title}</AppHeaderTitle>
    ),
    headerRight: () =>
      listName !== undefined && (
        <Row gap={0}>
          <IconButton
            icon="person-add"
            label="Share"
            color="onFill"
            onPress={() => onShare()}
          />
          <IconButton
            icon="more-vert"
            label="List options"
            color="onFill"
            onPress={() => onOpenMenu()}
          />
        </Row>
      ),
  };
}

/** Puts the list's name and buttons in the navigation bar. `listName` is undefined for a missing list. */
export function useListHeader(
  listName: string | undefined,
  onShare: () => void,
  onOpenMenu: () => void,
): void {
  const navigation = useNavigation();
  const {width} = useWindowDimensions();
  const handleShare = useAction(onShare);
  const handleOpenMenu = useAction(onOpenMenu);
  useLayoutEffect(() => {
    navigation.setOptions(
      createHeaderOptions(
        listName,
        width - BUTTONS_WIDTH,
        handleShare,
        handleOpenMenu,
      ),
    );
  }, [handleOpenMenu, handleShare, listName, navigation, width]);
}
