import type { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { S3Config } from '../config.js';
import type { FileStore, StoredFile } from './fileStore.js';

export function createS3Client(config: S3Config): S3Client {
  const { endpoint, region, accessKeyId, secretAccessKey } = config;
  return new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // A self-hosted store rarely has a DNS name for each bucket.
    forcePathStyle: endpoint !== undefined,
    requestHandler: {
      connectionTimeout: 2000,
      socketTimeout: 30_000,
      // A download holds its connection for as long as the phone reads. With the default of 50,
      // slow downloads would block all other requests.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}

export function createS3FileStore(config: S3Config): FileStore {
  const client = createS3Client(config);
  const { bucket } = config;
  return {
    async writeFile(key, content): Promise<void> {
      await client.send(new PutObjectCommand({ Bucket: bucket, Key: key, Body: content }));
    },

    async openFile(key): Promise<StoredFile | undefined> {
      try {
        const object = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
        return { content: object.Body as Readable, byteLength: Number(object.ContentLength) };
      } catch (error) {
        if (error instanceof NoSuchKey) {
          return undefined;
        }
        throw error;
      }
    },

    async deleteFile(key): Promise<void> {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },
  };
}
