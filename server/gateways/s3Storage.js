import { S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { StartupError } from '../errors.js';

const RESPONSE_TIMEOUT_MS = 30_000;

export async function createS3Storage(settings, responseTimeoutMs = RESPONSE_TIMEOUT_MS) {
  const Bucket = settings.S3_BUCKET;
  const client = new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY, secretAccessKey: settings.S3_SECRET_KEY },
    forcePathStyle: true,
    // Self-hosted stores do not all implement the SDK's optional checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      // Each playing recording holds one socket, and the SDK's default limit is 50.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
      // Unlike socketTimeout, this ends with the response headers, so it spares a paused player.
      requestTimeout: responseTimeoutMs,
      throwOnRequestTimeout: true,
    },
  });
  try {
    await client.headBucket({ Bucket });
  } catch (error) {
    throw new StartupError(
      `Cannot open the bucket ${Bucket} (${error.code ?? `HTTP ${error.$metadata?.httpStatusCode}`}): check that it exists and that the S3_ settings are right.`,
    );
  }

  return {
    async write(key, readable) {
      await new Upload({ client, params: { Bucket, Key: key, Body: readable } }).done();
    },

    async read(key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client.getObject({ Bucket, Key: key, Range });
      return Body;
    },

    async remove(key) {
      await client.deleteObject({ Bucket, Key: key });
    },
  };
}
