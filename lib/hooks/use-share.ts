import { useServices } from './use-services';

/** Opens the system's share sheet with plain text. */
export function useShare(): (text: string) => void {
  const { sharing } = useServices();
  return (text) => {
    sharing.shareText(text).catch(console.warn);
  };
}
