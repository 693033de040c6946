import type { Settings } from '@/lib/domain/settings/settings';

export interface SettingsRepository {
  loadSettings(): Promise<Settings>;
  saveSettings(settings: Settings): Promise<void>;
}
