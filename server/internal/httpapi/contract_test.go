package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/suite"

	"earsheet.app/server/dev/fake"
	"earsheet.app/server/dev/localdb"
	"earsheet.app/server/internal/api"
	"earsheet.app/server/internal/changes"
	"earsheet.app/server/internal/httpapi"
)

// contractSuite is the sync protocol, which every store must satisfy.
type contractSuite struct {
	suite.Suite
	store         httpapi.Store
	phone, tablet *device
}

func TestContractOnPostgreSQL(t *testing.T) {
	suite.Run(t, &contractSuite{store: openDatabase(t, localdb.CreateForTest(t))})
}

func TestContractInMemory(t *testing.T) {
	suite.Run(t, &contractSuite{store: fake.NewStore()})
}

func (s *contractSuite) SetupTest() {
	s.signUpDevices(nil)
}

func (s *contractSuite) signUpDevices(variables map[string]string) {
	s.phone = newServer(s.T(), serverOptions{store: s.store, variables: variables}).signUp()
	s.tablet = s.phone.addDevice()
}

func buildWords(prefix string, count int, text string) []record {
	words := make([]record, count)
	for index := range words {
		words[index] = buildWord(fmt.Sprint(prefix, index), text)
	}
	return words
}

func (s *contractSuite) TestAnotherDevicePullsTheRecordAsSent() {
	s.phone.push(buildWord("word", "żółć 🎸").with("updatedAt", "2020-01-01T00:00:01.234Z"))

	s.Equal([]api.SyncRecord{{
		Type: "word", ID: "word", SongID: new("song"), DeviceID: "a", Data: []byte(`{"text":"żółć 🎸"}`),
		UpdatedAt: time.Date(2020, 1, 1, 0, 0, 1, 234e6, time.UTC),
	}}, s.tablet.pullPage().Records)
}

func (s *contractSuite) TestPullReturnsOnlyNewRecords() {
	s.tablet.pull()
	s.phone.push(buildWord("first", "x"))
	s.tablet.pull()
	s.phone.push(buildWord("second", "x"))

	s.Equal([]string{`second {"text":"x"}`}, s.tablet.pull())
}

func (s *contractSuite) TestUpToDateDeviceDoesNotPullItsOwnPush() {
	s.phone.push(buildWord("word", "x"))

	s.Empty(s.phone.pull())
}

func (s *contractSuite) TestPushDoesNotSkipUnpulledRecords() {
	s.tablet.push(buildWord("theirs", "x"))
	s.phone.push(buildWord("ours", "x"))

	s.Contains(s.phone.pull(), `theirs {"text":"x"}`)
}

func (s *contractSuite) TestLaterEditWins() {
	s.phone.push(buildWord("word", "earlier").atSecond(1))
	s.tablet.push(buildWord("word", "later").atSecond(2))

	s.Equal([]string{`word {"text":"later"}`}, s.phone.pull())
}

func (s *contractSuite) TestLosingDevicePullsTheWinnerAgain() {
	s.phone.push(buildWord("word", "later").atSecond(2))
	s.tablet.pull()
	s.tablet.push(buildWord("word", "earlier").atSecond(1))

	s.Equal([]string{`word {"text":"later"}`}, s.tablet.pull())
}

func (s *contractSuite) TestGreaterDeviceIDWinsATie() {
	s.phone.push(buildWord("word", "from b").with("deviceId", "b"))
	s.phone.push(buildWord("word", "from c").with("deviceId", "c"))
	s.phone.push(buildWord("word", "from a").with("deviceId", "a"))

	s.Equal([]string{`word {"text":"from c"}`}, s.tablet.pull())
}

func (s *contractSuite) TestLatestOfDuplicatesInOnePushWins() {
	s.phone.push(buildWord("word", "later").atSecond(2), buildWord("word", "earlier").atSecond(1))

	s.Equal([]string{`word {"text":"later"}`}, s.tablet.pull())
}

func (s *contractSuite) TestFutureTimestampBecomesServerTime() {
	s.phone.push(buildWord("word", "x").with("updatedAt", time.Now().Add(time.Hour)))

	s.WithinDuration(time.Now(), s.phone.pullPage().Records[0].UpdatedAt, time.Minute)
}

func (s *contractSuite) TestCorrectedTimestampStillBeatsTheStoredRecord() {
	s.phone.push(buildWord("word", "first").with("updatedAt", time.Now().Add(4*time.Minute)))
	s.phone.push(buildWord("word", "second").with("updatedAt", time.Now().Add(time.Hour)))

	s.Equal([]string{`word {"text":"second"}`}, s.tablet.pull())
}

func (s *contractSuite) TestRepeatedPushFromAFastClockDoesNotBeatALaterEdit() {
	repeated := buildWord("word", "first").with("updatedAt", time.Now().Add(time.Hour))
	s.phone.push(repeated)
	s.tablet.push(buildWord("word", "second").with("updatedAt", time.Now().Add(time.Second)))
	s.phone.push(repeated)

	s.Equal([]string{`word {"text":"second"}`}, s.phone.pull())
}

func (s *contractSuite) TestRepeatedPushDoesNotBeatALaterEditFromAnotherFastClock() {
	repeated := buildWord("word", "first").with("updatedAt", time.Now().Add(time.Hour))
	s.phone.push(repeated)
	s.tablet.push(buildWord("word", "second").with("deviceId", "b").with("updatedAt", time.Now().Add(time.Hour)))
	s.phone.push(repeated)

	s.Equal([]string{`word {"text":"second"}`}, s.phone.pull())
}

// pushFromFastClock returns the automatic write that its device would make next, and a user's edit of the stored record.
func (s *contractSuite) pushFromFastClock() (automaticWrite, userEdit record) {
	sentAt := time.Now().Add(time.Hour)
	s.phone.push(buildWord("word", "first").with("updatedAt", sentAt))
	storedAt := s.tablet.pullPage().Records[0].UpdatedAt
	return buildWord("word", "automatic").with("updatedAt", sentAt.Add(time.Millisecond)),
		buildWord("word", "edited").with("deviceId", "b").with("updatedAt", storedAt.Add(10*time.Millisecond))
}

func (s *contractSuite) TestAutomaticWriteFromAFastClockIsStored() {
	automaticWrite, _ := s.pushFromFastClock()
	s.phone.push(automaticWrite)

	s.Equal([]string{`word {"text":"automatic"}`}, s.tablet.pull())
}

func (s *contractSuite) TestAutomaticWriteFromAFastClockLosesToAStoredEdit() {
	automaticWrite, userEdit := s.pushFromFastClock()
	s.tablet.push(userEdit)
	s.phone.push(automaticWrite)

	s.Equal([]string{`word {"text":"edited"}`}, s.phone.pull())
}

func (s *contractSuite) TestAutomaticWriteFromAFastClockAdvancesTheTimestampByOneMillisecond() {
	automaticWrite, _ := s.pushFromFastClock()
	storedAt := s.phone.pullPage().Records[0].UpdatedAt
	s.phone.push(automaticWrite)

	s.Equal(storedAt.Add(time.Millisecond), s.phone.pullPage().Records[0].UpdatedAt)
}

func (s *contractSuite) TestSongDeletionBeatsALaterEditAndPurgesTheSong() {
	s.phone.push(buildSong("song", "Title").atSecond(9), buildWord("word", "x"))
	s.phone.push(buildSong("song", "Title").atSecond(2).asDeleted())

	s.Equal([]string{`song deleted {}`}, s.tablet.pull())
}

func (s *contractSuite) TestDeletedSongNeverReturns() {
	s.phone.push(buildSong("song", "Title").asDeleted())
	s.tablet.push(buildSong("song", "Edited").atSecond(9), buildWord("word", "x").atSecond(9))

	s.Equal([]string{`song deleted {}`}, s.tablet.pull())
}

func (s *contractSuite) TestSongDeletionRemovesChildrenOfTheSamePush() {
	s.phone.push(buildWord("word", "x"), buildSong("song", "Title").asDeleted())

	s.Equal([]string{`song deleted {}`}, s.tablet.pull())
}

func (s *contractSuite) TestDeletedWordKeepsOnlyItsPosition() {
	s.phone.push(buildRecord("word", "word", "song", record{"lineId": "line", "index": 1.5, "text": "x"}).asDeleted())

	s.Equal([]string{`word deleted {"lineId":"line","index":1.5}`}, s.tablet.pull())
}

func (s *contractSuite) TestUndoRestoresADeletedWord() {
	s.phone.push(buildWord("word", "x").atSecond(1).asDeleted())
	s.phone.push(buildWord("word", "x").atSecond(2))

	s.Equal([]string{`word {"text":"x"}`}, s.tablet.pull())
}

func (s *contractSuite) TestInvalidRecordBlocksNoOther() {
	for name, invalid := range map[string]record{
		"NUL in text":        buildWord("word", "a\x00b"),
		"NUL in ID":          buildWord("a\x00b", "x"),
		"nested NUL":         buildWord("word", "x").with("data", record{"list": []string{"\x00"}}),
		"long text":          buildWord("word", strings.Repeat("é", 10_001)),
		"large data":         buildWord("word", "x").with("data", record{"list": make([]int, 40_000)}),
		"data is not object": buildWord("word", "x").with("data", nil),
		"long ID":            buildWord(strings.Repeat("a", 129), "x"),
		"unknown type":       buildWord("word", "x").with("type", "recording"),
		"child with no song": buildWord("word", "x").with("songId", nil),
		"song with a song":   buildSong("song", "x").with("songId", "song"),
		"bad timestamp":      buildWord("word", "x").with("updatedAt", "yesterday"),
		"no timestamp":       buildWord("word", "x").with("updatedAt", nil),
	} {
		s.Run(name, func() {
			s.SetupTest()

			rejected := s.phone.push(buildWord("valid", "x"), invalid)

			s.Require().Len(rejected, 1)
			s.Equal(api.Rejection{Index: 1, Reason: api.RejectionReasonInvalid, Message: rejected[0].Message}, rejected[0])
			s.Equal([]string{`valid {"text":"x"}`}, s.tablet.pull())
		})
	}
}

func (s *contractSuite) TestPageIsBoundedByRecordCount() {
	s.phone.push(buildWords("a", changes.MaxBatchRecords, "x")...)
	s.phone.push(buildWord("last", "x"))

	s.True(s.tablet.pullPage().HasMore)
	s.Equal([]string{`last {"text":"x"}`}, s.tablet.pull())
}

func (s *contractSuite) TestPageIsBoundedBySize() {
	s.phone.push(buildWords("a", 300, strings.Repeat("x", 10_000))...)

	s.Len(s.tablet.pullPage().Records, 210)
	s.Len(s.tablet.pull(), 90)
}

func (s *contractSuite) TestPullDuringConcurrentPushesMissesNothing() {
	var pushes sync.WaitGroup
	for deviceIndex := range 4 {
		pushes.Go(func() {
			pusher := s.phone.addDevice()
			for _, word := range buildWords(fmt.Sprint(deviceIndex, "-"), 10, "x") {
				pusher.push(word)
			}
		})
	}
	var pulled []string
	for range 30 {
		pulled = append(pulled, s.tablet.pull()...)
	}
	pushes.Wait()

	s.Len(append(pulled, s.tablet.pull()...), 40)
}

func (s *contractSuite) TestAccountCannotReadAnothersRecords() {
	s.phone.push(buildWord("word", "private"))

	s.Empty(s.phone.signUp().pull())
}

func (s *contractSuite) TestAccountCannotUseAnothersCursor() {
	s.phone.push(buildWord("first", "private"))
	otherUser := s.phone.signUp()
	otherUser.cursor = s.phone.cursor
	s.phone.push(buildWord("second", "private"))

	s.Equal(http.StatusGone, otherUser.tryPull().Code)
}

func (s *contractSuite) TestAccountCannotChangeAnothersRecordsWithTheSameIDs() {
	s.phone.push(buildSong("song", "Mine"), buildWord("word", "mine"))
	otherUser := s.phone.signUp()

	otherUser.push(buildWord("word", "theirs").atSecond(9))
	otherUser.push(buildSong("song", "Theirs").atSecond(9).asDeleted())
	otherUser.sendAuthenticated(http.MethodDelete, "/account", nil)

	s.Equal([]string{`song {"title":"Mine"}`, `word {"text":"mine"}`}, s.tablet.pull())
}

func (s *contractSuite) TestDeletingTheAccountRemovesItsRecords() {
	s.phone.push(buildSong("song", "Title"))

	s.Equal(http.StatusNoContent, s.phone.sendAuthenticated(http.MethodDelete, "/account", nil).Code)
	s.Empty(s.tablet.pull())
}

func (s *contractSuite) TestOtherDevicesCannotPushToADeletedAccount() {
	s.phone.push(buildSong("song", "Title"))
	s.tablet.sendAuthenticated(http.MethodDelete, "/account", nil)

	assertFailure(s.T(), s.phone.tryPush(buildWord("word", "x")), http.StatusGone, api.ErrorCodeAccountDeleted)
	s.Empty(s.tablet.pull())
}

// fillAccount leaves less than 10,000 bytes free.
func (s *contractSuite) fillAccount() {
	s.signUpDevices(map[string]string{"ACCOUNT_QUOTA_MIB": "1"})
	s.Require().Empty(s.phone.push(append(buildWords("a", 100, strings.Repeat("x", 10_000)), buildSong("song", "Title"))...))
}

func buildLargeFolder() record {
	return buildRecord("folder", "folder", nil, record{"name": strings.Repeat("x", 10_000)})
}

func (s *contractSuite) TestFullAccountRejectsTheWholePush() {
	s.fillAccount()

	rejected := s.phone.push(buildSong("small", "Title"), buildLargeFolder())

	s.Require().Len(rejected, 2)
	s.Equal(api.RejectionReasonStorageFull, rejected[0].Reason)
}

func (s *contractSuite) TestDeletingASongFreesQuota() {
	s.fillAccount()

	s.phone.push(buildLargeFolder(), buildSong("song", "Title").asDeleted())

	s.Empty(s.phone.push(buildLargeFolder()))
}
