// Parses a backup incrementally, so that at most a few images are in memory at a time.
import { JSONParser, TokenType } from '@streamparser/json';

import { MAX_BACKUP_NESTING_DEPTH, MAX_BACKUP_VALUE_MEGABYTES } from '@/constants/limits';

import { AppError } from '../appError';
import { assertSupportedHeader } from './backupContents';

const MAX_VALUE_BYTE_COUNT = MAX_BACKUP_VALUE_MEGABYTES * 1024 * 1024;
const DOCUMENT_KEYS = ['format', 'version', 'createdAt', 'tables'];
const DEPTH_CHANGES = {
  [TokenType.LEFT_BRACE]: 1,
  [TokenType.LEFT_BRACKET]: 1,
  [TokenType.RIGHT_BRACE]: -1,
  [TokenType.RIGHT_BRACKET]: -1,
};

/**
 * parseChunk(bytes) returns the image entries that the chunk completed.
 * finishDocument() returns { format, version, createdAt, tables } with a supported header.
 */
export function createBackupParser() {
  const parser = new JSONParser({
    paths: [...DOCUMENT_KEYS.map((key) => `$.${key}`), '$.images.*'],
    keepStack: false,
  });
  const document = {};
  const completedImages = [];
  let nestingDepth = 0;
  let bytesSinceLastToken = 0;
  let hasBackupKey = false;

  parser.onToken = ({ token, value }) => {
    bytesSinceLastToken = 0;
    hasBackupKey ||= nestingDepth === 1 && (value === 'tables' || value === 'images');
    nestingDepth += DEPTH_CHANGES[token] ?? 0;
    if (nestingDepth > MAX_BACKUP_NESTING_DEPTH) {
      throw new AppError('backupTooDeep', `nestingDepth exceeds ${MAX_BACKUP_NESTING_DEPTH}`);
    }
  };

  parser.onValue = ({ key, value, stack }) => {
    if (stack.length > 1) {
      completedImages.push(value);
      return;
    }
    document[key] = value;
    if ('format' in document && 'version' in document) assertSupportedHeader(document);
  };

  function runParserStep(runStep, errorCode) {
    try {
      runStep();
    } catch (error) {
      if (error instanceof AppError) throw error;
      const isBackup = hasBackupKey || 'format' in document;
      throw new AppError(isBackup ? errorCode : 'backupUnrecognised', 'Invalid JSON', {
        cause: error,
      });
    }
  }

  return {
    parseChunk(bytes) {
      bytesSinceLastToken += bytes.length;
      if (bytesSinceLastToken > MAX_VALUE_BYTE_COUNT) {
        throw new AppError('backupValueTooLarge', `Value exceeds ${MAX_VALUE_BYTE_COUNT} bytes`);
      }
      runParserStep(() => parser.write(bytes), 'backupDamaged');
      return completedImages.splice(0);
    },

    finishDocument() {
      if (!parser.isEnded) runParserStep(() => parser.end(), 'backupTruncated');
      assertSupportedHeader(document);
      return document;
    },
  };
}
