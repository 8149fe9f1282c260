import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { RootNavigation } from '../navigation/routes';
import { useImportStore, useServices } from './useAppContext';

/** Shows the Import screen for a file that is sent through "Open with", at launch or later. */
export function useOpenedFiles(): void {
  const navigation = useNavigation<RootNavigation>();
  const { documentSource } = useServices();
  const takeLaunchUri = useImportStore((state) => state.takeLaunchUri);

  useEffect(() => {
    function showImport(fileUri: string | undefined): void {
      if (fileUri !== undefined) {
        navigation.navigate('Import', { fileUri }, { pop: true });
      }
    }
    void takeLaunchUri().then(showImport);
    return documentSource.addOpenListener(showImport);
  }, [documentSource, navigation, takeLaunchUri]);
}
