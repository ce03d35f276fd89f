import type { UseQueryResult } from '@tanstack/react-query';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { Skeleton } from '@/components/skeleton';
import { formatCount } from '@/lib/text/format-count';
import { useRegion } from '@/services/region-provider';
import { useServices } from '@/services/services-context';

import { describeFailure, PROVIDER_NAMES, SIGN_IN_PROMPTS } from './backup-messages';
import type { CloudInstall, CloudListing } from './cloud-installs';
import { isSignedOutError } from './cloud-store';
import { StatusHeader } from './status-header';
import { useCloudSignIn } from './use-cloud-sign-in';

interface CloudSectionProps {
  query: UseQueryResult<CloudListing>;
  children: (installs: CloudInstall[]) => ReactNode;
}

export function getInstallName({ isCurrent }: CloudInstall): string {
  return isCurrent ? 'This phone' : 'Another phone or earlier install';
}

/** A section for the cloud's backups, with its loading, signed-out, failed and empty states. */
export function CloudSection({ query, children }: CloudSectionProps): ReactNode {
  const { provider } = useServices().backupStore;
  const isLoaded = query.isSuccess && !query.isFetching;
  return (
    <Section
      title={`In ${PROVIDER_NAMES[provider]}`}
      action={isLoaded ? { label: 'Check again', onPress: query.refetch } : undefined}
    >
      {query.isFetching && <Skeleton heights={[124]} />}
      {!query.isFetching && query.isError && (
        <ListingError error={query.error} onRetry={query.refetch} />
      )}
      {isLoaded && (
        <View className="gap-3">
          <ListingNotice listing={query.data} />
          {children(query.data.installs)}
        </View>
      )}
    </Section>
  );
}

function ListingError({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { provider } = useServices().backupStore;
  const signIn = useCloudSignIn(onRetry);
  const { message, buttonLabel } = SIGN_IN_PROMPTS[provider];

  if (isSignedOutError(error)) {
    return (
      <Card className="gap-3">
        <StatusHeader icon={CloudOff} tone="warning" title="Not signed in" subtitle={message} />
        <Button
          label={buttonLabel}
          variant="secondary"
          isDisabled={signIn.isPending}
          onPress={signIn.run}
        />
      </Card>
    );
  }
  return (
    <Card className="gap-3">
      <StatusHeader
        icon={CloudAlert}
        tone="danger"
        title="Couldn't load your backups"
        subtitle={describeFailure(error, provider)}
      />
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </Card>
  );
}

function ListingNotice({ listing: { installs, errors } }: { listing: CloudListing }): ReactNode {
  const { provider } = useServices().backupStore;
  const region = useRegion();

  if (errors.length > 0) {
    return (
      <Banner
        icon={CloudAlert}
        tone="warning"
        title={`Couldn't read ${formatCount(errors.length, 'backup', region)}`}
        message={describeFailure(errors[0], provider)}
      />
    );
  }
  if (installs.some((install) => install.snapshots.length > 0)) return null;
  return (
    <Card>
      <StatusHeader
        icon={Cloud}
        title="No backups found"
        subtitle="On a new phone they can take a few minutes to appear. Use the same account as before."
      />
    </Card>
  );
}
