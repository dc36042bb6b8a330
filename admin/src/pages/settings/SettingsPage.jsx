import { IMAGE_TYPES } from '@frontbench/rules/files';
import { useApiMutation, useApiQuery } from '../../api/hooks';
import { removeLogo, uploadLogo, useInstitute } from '../../api/institute';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/dialogs/ConfirmButton';
import { FileButton } from '../../components/FileButton';
import { InstituteLogo } from '../../components/InstituteLogo';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { AppCard } from './AppCard';
import { InstituteForm } from './InstituteForm';

const LOGO_REMOVAL = {
  title: 'Remove the logo?',
  message: 'The app will show the standard icon instead.',
  confirmLabel: 'Remove logo',
  action: removeLogo,
  successMessage: 'Logo removed',
};

function LogoCard() {
  const { logoUrl } = useInstitute();
  const upload = useApiMutation(uploadLogo, { successMessage: 'Logo saved' });
  return (
    <Card
      title="Logo"
      subtitle="A square PNG, JPEG or WebP image looks best."
      actions={
        <>
          <InstituteLogo />
          <FileButton
            label="Upload a logo"
            accept={IMAGE_TYPES.join()}
            isBusy={upload.isPending}
            onSelect={upload.mutate}
          />
          {logoUrl && (
            <ConfirmButton variant="text-danger" confirmation={LOGO_REMOVAL}>
              Remove
            </ConfirmButton>
          )}
        </>
      }
    />
  );
}

export function SettingsPage() {
  return (
    <Page title="Settings">
      <LogoCard />
      <Card title="Institute" subtitle="Shown in the app, in e-mails and on new receipts.">
        <QueryState query={useApiQuery('/institute/options')}>
          {(options) => <InstituteForm {...options} />}
        </QueryState>
      </Card>
      <AppCard />
    </Page>
  );
}
