package test

import (
	"bufio"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

const (
	productionBinary = "server"
	devBinary        = "dev"
)

var (
	binaryDirectory      string
	listenAddressPattern = regexp.MustCompile(`server listening.*(127\.0\.0\.1:\d+)`)
)

// serverProcess is a running binary.
type serverProcess struct {
	apiClient
	command *exec.Cmd
}

func buildBinaries() (err error) {
	if binaryDirectory, err = os.MkdirTemp("", "firsthand-test"); err != nil {
		return err
	}
	output, err := exec.Command("go", "build", "-o", binaryDirectory, "../cmd/server", "../dev").CombinedOutput()
	if err != nil {
		return fmt.Errorf("go build: %w: %s", err, output)
	}
	return nil
}

func removeBinaries() error {
	return os.RemoveAll(binaryDirectory)
}

// newCommand clears any inherited store credentials, so the process cannot call a real store.
func newCommand(binaryName string, variables environment, args ...string) *exec.Cmd {
	command := exec.Command(filepath.Join(binaryDirectory, binaryName), args...)
	command.Dir = ".."
	command.Env = append(os.Environ(), "LISTEN_ADDRESS=127.0.0.1:0", "APP_STORE_ISSUER_ID=",
		"APP_STORE_KEY_ID=", "APP_STORE_PRIVATE_KEY=", "GOOGLE_PLAY_SERVICE_ACCOUNT_JSON=")
	for name, value := range variables {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// startProcess returns once command is listening. The process is terminated when the test ends.
func startProcess(t *testing.T, command *exec.Cmd) serverProcess {
	stderr, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	process := serverProcess{command: command}
	t.Cleanup(func() { _ = process.terminate() })

	for scanner := bufio.NewScanner(stderr); process.baseURL == "" && scanner.Scan(); {
		t.Log(scanner.Text())
		if match := listenAddressPattern.FindStringSubmatch(scanner.Text()); match != nil {
			process.baseURL = "http://" + match[1]
		}
	}
	require.NotEmpty(t, process.baseURL, "process exited before listening")
	return process
}

// terminate sends SIGTERM and returns an error unless the process exits with code 0.
func (p serverProcess) terminate() error {
	if err := p.command.Process.Signal(syscall.SIGTERM); err != nil {
		return err
	}
	return p.command.Wait()
}

// runUntilFailure requires exit code 1 and returns the output.
func runUntilFailure(t *testing.T, command *exec.Cmd) string {
	output, err := command.CombinedOutput()
	require.EqualError(t, err, "exit status 1")
	return string(output)
}
