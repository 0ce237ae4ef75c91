import path from 'node:path';

export const repositoryRoot = path.resolve(__dirname, '../..');
export const serverDirectory = path.join(repositoryRoot, 'server');
export const pythonPath = path.join(serverDirectory, '.venv/bin/python');
export const dataDirectory = path.join(repositoryRoot, '.data');
export const previewProjectDirectory = path.join(repositoryRoot, 'dev/preview');
