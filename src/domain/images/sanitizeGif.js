import {Buffer} from 'buffer';
import {createByteReader, createFormatError, hasPrefix} from './createByteReader';

const EXTENSION_INTRODUCER = 0x21;
const IMAGE_SEPARATOR = 0x2c;
const TRAILER = 0x3b;

const HEADER_BYTE_COUNT = 13;
const DESCRIPTOR_BYTE_COUNT = 9;

// Frame timing and the loop count. Comments and XMP data are extensions too.
const ANIMATION_EXTENSION_PREFIXES = ['\x21\xf9\x04', '\x21\xff\x0bNETSCAPE2.0'];

const skipColorTable = (reader, flags) => {
  const colorCount = flags & 0x80 ? 2 << (flags & 0x07) : 0;
  reader.readBytes(3 * colorCount);
};

const skipSubBlocks = reader => {
  for (let byteCount = reader.readByte(); byteCount > 0; byteCount = reader.readByte()) {
    reader.readBytes(byteCount);
  }
};

const readBlocks = reader => {
  const blocks = [];
  for (let type = reader.readByte(); type !== TRAILER; type = reader.readByte()) {
    const startOffset = reader.offset - 1;
    if (type === IMAGE_SEPARATOR) {
      skipColorTable(reader, reader.readBytes(DESCRIPTOR_BYTE_COUNT)[DESCRIPTOR_BYTE_COUNT - 1]);
    } else if (type !== EXTENSION_INTRODUCER) {
      throw createFormatError(`Unknown GIF block type ${type} at offset ${startOffset}`);
    }
    // An image's LZW code size, or an extension's label.
    reader.readByte();
    skipSubBlocks(reader);
    blocks.push(reader.sliceFrom(startOffset));
  }
  return blocks;
};

const isImageBlock = block => block[0] === IMAGE_SEPARATOR;

const isAnimationBlock = block =>
  ANIMATION_EXTENSION_PREFIXES.some(prefix => hasPrefix(block, prefix));

export const sanitizeGif = bytes => {
  const reader = createByteReader(bytes);
  const header = reader.readBytes(HEADER_BYTE_COUNT);
  skipColorTable(reader, header[10]);
  const headerWithColors = reader.sliceFrom(0);
  const blocks = readBlocks(reader).filter(block => isImageBlock(block) || isAnimationBlock(block));
  if (!blocks.some(isImageBlock)) {
    throw createFormatError('GIF has no image block');
  }
  return {
    widthPx: header.readUInt16LE(6),
    heightPx: header.readUInt16LE(8),
    parts: [headerWithColors, ...blocks, Buffer.from([TRAILER])],
  };
};
