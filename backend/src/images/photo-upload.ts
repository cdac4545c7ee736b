import {
  PayloadTooLargeException,
  UseInterceptors,
  type CallHandler,
  type ExecutionContext,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { MAX_UPLOAD_BYTES } from '@partner/domain/rules/images';
import { Refusal } from '../common/refusal.ts';

/** What `@UploadedFile()` gives: nothing when the request had no file. */
export type Upload = { buffer: Buffer } | undefined;

const limits = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 20_000 };

/** Reads a multipart body with at most one file, into memory. A JSON body passes through. */
export function PhotoUpload(field: string) {
  class PhotoInterceptor extends FileInterceptor(field, { limits }) {
    override async intercept(context: ExecutionContext, next: CallHandler) {
      try {
        return await super.intercept(context, next);
      } catch (error) {
        throw error instanceof PayloadTooLargeException ? new Refusal('image_too_large') : error;
      }
    }
  }
  return UseInterceptors(PhotoInterceptor);
}
