// The song is the address's fragment, which a browser never sends to a server.
function showSongLink() {
  const hasSong = location.hash.length > 1
  document.getElementById('open').href = `earsheet://s${location.hash}`
  document.getElementById('song').hidden = !hasSong
  document.getElementById('missing-song').hidden = hasSong
}

showSongLink()
addEventListener('hashchange', showSongLink)
