import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { usePorts } from '../ports/Ports';
import { IconButton } from '../ui/IconButton';
import type { Tone } from '../ui/theme/colors';
import { useSubmit } from '../ui/useSubmit';

interface ShareButtonProps {
  /** The path of a public page: `/classes/:id` or `/instructors/:id`. */
  path: string;
  title: string;
  tone?: Tone;
}

/** Opens the phone's share sheet with the link to a public page. */
export function ShareButton({ path, title, tone }: ShareButtonProps): ReactNode {
  const { links, network } = usePorts();
  const { submit } = useSubmit(() => links.shareUrl(network.serverUrl + path, title));
  return <IconButton icon={Share} label="Share" tone={tone} onPress={submit} />;
}
