import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../api/requests';
import { useCheckQueue } from '../../store/CheckQueueProvider';
import { useToast } from '../ui';

/** Returns a function that sends a request and replaces the form with its status. */
export function useSubmitRequest() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const sendRequest = useSendRequest();
  const { dismissRefusal } = useCheckQueue();
  const refusedCheckId = useRoute().params?.refusedCheckId;
  return async function submitRequest(body) {
    const { id } = await sendRequest(body);
    if (refusedCheckId) dismissRefusal(refusedCheckId);
    showToast(t('requests.form.sent'));
    navigation.replace('Request', { requestId: id });
  };
}
