import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

export const readPicturePack = () => readFile(join(__dirname, '../../assets/pictures.zip'))
