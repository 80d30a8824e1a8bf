import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../api/requests';
import { useToast } from '../ui';

/** Returns a function that sends a request and replaces the form with its status. */
export function useSubmitRequest() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const sendRequest = useSendRequest();
  return async function submitRequest(body) {
    const { id } = await sendRequest(body);
    showToast(t('requests.form.sent'));
    navigation.replace('Request', { requestId: id });
  };
}
