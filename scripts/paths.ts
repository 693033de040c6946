import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '..');
export const DATA_DIRECTORY = path.join(PROJECT_ROOT, 'assets/data');
export const GENERATED_DIRECTORY = path.join(PROJECT_ROOT, 'assets/generated');
export const CONTENT_DATABASE_PATH = path.join(GENERATED_DIRECTORY, 'content.db');
export const CONTENT_MANIFEST_PATH = path.join(GENERATED_DIRECTORY, 'content.json');
