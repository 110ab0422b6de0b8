import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParams } from '@/navigation/types';
import type { Schema } from '@/services/apiTypes';
import type { Dispatch } from '@/services/dispatchService';

/** Returns a function that leaves a saved form. If the form edited a document, the viewer moves to its newest version. */
export function useFormExit(editedDocType: Schema<'GeneratedDocType'> | undefined): (dispatch: Dispatch) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParams>>();
  return (dispatch) => {
    const newestVersion = dispatch.documents.find(({ docType }) => docType === editedDocType);
    if (newestVersion) navigation.popTo('DocumentViewer', { documentId: newestVersion.id });
    else navigation.goBack();
  };
}
