import type { DataNotice, ServerInfo } from '@tjt/core/model/api';
import { logger } from './logger';
import type { Environment } from './services';
import { readSetting, writeSetting } from './storage/settings-table';

const SETTING = 'data-notices';

/** Asks the server about itself, and keeps its notices: its data stays on the phone, so its credits do too. */
export async function fetchServerInfo({ api, database }: Environment): Promise<ServerInfo | null> {
  const info = await api.getServerInfo();
  if (info)
    await writeSetting(database, SETTING, info.notices).catch(error =>
      logger.error('Could not keep the notices', error)
    );
  return info;
}

export function readKeptNotices({ database }: Environment): Promise<DataNotice[] | null> {
  return readSetting(database, SETTING);
}
