import { Refusal } from '@botam/domain';
import multer from 'multer';

/**
 * Returns a route's `receive` middleware for one multipart file in `fieldName`, and at most `maxTextFields` other
 * parts. The file stays in memory as `request.file.buffer`, so a refused upload leaves nothing on disk.
 */
export function createFileReceiver({ fieldName, maxBytes, maxTextFields = 0, createSizeError }) {
  const parseUpload = multer({ limits: { fileSize: maxBytes, files: 1, fields: maxTextFields } }).single(fieldName);

  return (request, response, next) => {
    parseUpload(request, response, (error) => {
      if (error?.code === 'LIMIT_FILE_SIZE') next(createSizeError());
      else if (error || !request.file) next(new Refusal('invalid', { fields: { [fieldName]: 'required' } }));
      else next();
    });
  };
}
