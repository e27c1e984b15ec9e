export { buildSong } from '../../dev/samples/buildSong'
