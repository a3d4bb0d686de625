import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { DevApi } from '../devApi';

export function ModelNotice({ devApi }: { devApi: DevApi }): ReactNode {
  const { data: model, isError } = useQuery({
    queryKey: ['model'],
    queryFn: () => devApi.getModelStatus(),
  });

  if (isError) {
    return (
      <Notice
        tone="danger"
        title="The development server is not answering"
        message="Start it with npm run dev."
      />
    );
  }
  if (!model) {
    return (
      <Skeleton>
        <SkeletonBlock height={106} />
      </Skeleton>
    );
  }
  return model.isStandIn ? (
    <Notice
      icon="flask-outline"
      title="The model is the stand-in"
      message="It reads sample pages only; your own photos get sample text. Set MODEL_BASE_URL and MODEL_NAME to use a real model."
    />
  ) : (
    <Notice
      icon="sparkles-outline"
      title="The model is real"
      message={`Pages that you add are sent to ${model.name}.`}
    />
  );
}
