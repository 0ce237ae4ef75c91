import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { invalidateOperations } from '@/api/invalidation';
import { showServerErrors } from '@/components/forms/showServerErrors';
import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toast';
import { useRequireConnection } from '@/components/useRequireConnection';
import { useSessionStore } from '@/stores/session';
import { DisplayNameField } from '../fields/DisplayNameField';
import { createDisplayNameSchema } from '../schemas';
import { useUpdateUser } from './useUpdateUser';

export function DisplayNameForm(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requireConnection = useRequireConnection();
  const displayName = useSessionStore(state => state.session?.user.displayName ?? '');
  const form = useForm({
    resolver: zodResolver(z.object({ displayName: createDisplayNameSchema(t) })),
    defaultValues: { displayName },
  });
  const { mutate, isPending, isSuccess } = useUpdateUser();

  useUnsavedChangesGuard(form.formState.isDirty && !isSuccess);
  // Leaves after the render that lifts the guard.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  function handleSaved(): void {
    showToast(t('auth.account.nameSaved'), { icon: Check });
    void invalidateOperations(queryClient, ['listVenueReviews', 'listMyReviews']);
  }

  const submit = requireConnection(
    form.handleSubmit(values =>
      mutate(values, { onSuccess: handleSaved, onError: error => showServerErrors(form, error) }),
    ),
  );

  return (
    <FormProvider {...form}>
      <DisplayNameField autoFocus enterKeyHint="done" onSubmitEditing={() => submit()} />
      <Button label={t('common.save')} isBusy={isPending} onPress={submit} />
    </FormProvider>
  );
}
