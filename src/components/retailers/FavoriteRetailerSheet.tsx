import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppButton from '../AppButton';
import BottomSheet from '../BottomSheet';
import FavoriteRetailerPicker from './FavoriteRetailerPicker';

export default function FavoriteRetailerSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  return (
    <BottomSheet title="My stores" onClose={onClose}>
      <FavoriteRetailerPicker />
      <View style={styles.footer}>
        <AppButton title="Done" onPress={onClose} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({footer: {padding: 10}});
