import { Icon, ListRow, type IconName } from '@/components/ui';
import { useAppDispatch } from '@/state/thunks';

import { openLink } from './openLink';

interface LinkRowProps {
  url: string;
  icon?: IconName;
  label: string;
  /** Defaults to the host name of `url`. */
  description?: string;
}

export function LinkRow({ url, description = new URL(url).hostname, ...props }: LinkRowProps) {
  const dispatch = useAppDispatch();
  return (
    <ListRow
      {...props}
      description={description}
      trailing={<Icon name="open-outline" size={16} color="textMuted" />}
      onPress={() => dispatch(openLink(url))}
    />
  );
}
