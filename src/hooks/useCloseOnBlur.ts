import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** On iOS a modal would stay above a screen that a link or an opened file pushes over its own. */
export function useCloseOnBlur(isOpen: boolean, onClose: () => void): void {
  const navigation = useNavigation();
  useEffect(
    () => (isOpen ? navigation.addListener('blur', onClose) : undefined),
    [navigation, isOpen, onClose],
  );
}
