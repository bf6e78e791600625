import {isLoyaltyCard} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useState, type ReactElement} from 'react';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import {useServices} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import type {Scan} from '../../stores/scanStore';
import ShareSheet from './ShareSheet';

/** Puts Favorite and Share in the screen's header. */
export default function ScanHeaderActions({
  scan,
  title,
}: {
  scan: Scan;
  /** The screen's title, unless `scan` is a loyalty card. */
  title: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const {scans} = useServices();
  const toggleFavorite = useAction(() =>
    scans.setFavorite(scan, !scan.isFavorite),
  );
  const [isSharing, setIsSharing] = useState(false);

  useLayoutEffect(() => {
    const renderButtons = (): ReactElement => (
      <Row gap={0}>
        <IconButton
          role="checkbox"
          aria-checked={scan.isFavorite}
          icon={scan.isFavorite ? 'star' : 'star-border'}
          label="Favorite"
          color="onFill"
          onPress={toggleFavorite}
        />
        <IconButton
          icon="share"
          label="Share"
          color="onFill"
          onPress={() => setIsSharing(true)}
        />
      </Row>
    );
    navigation.setOptions({
      title: isLoyaltyCard(scan) ? 'Loyalty card' : title,
      headerRight: renderButtons,
    });
    return () => navigation.setOptions({headerRight: undefined});
  }, [navigation, scan, title, toggleFavorite]);

  return isSharing ? (
    <ShareSheet scan={scan} onClose={() => setIsSharing(false)} />
  ) : null;
}
