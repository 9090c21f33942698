// Package serverprocess runs the real sizerun binary, for fault tests and benchmarks.
package serverprocess

import (
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"runtime"
	"syscall"
	"time"
)

const (
	// ApplicationName marks the sessions of a Process in pg_stat_activity.
	ApplicationName = "sizerun-process"
	startTimeout    = time.Minute
)

// Build compiles the server into outputDirectory and returns the binary's path.
func Build(outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "sizerun")
	output, err := exec.Command("go", "build", "-o", binaryPath, "sizerun.app/server/cmd/sizerun").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build server: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// Process is one server instance on a loopback port. It can be started again after it stops.
type Process struct {
	BinaryPath     string
	DatabaseURL    string
	RedisURL       string
	PhotoDirectory string

	address string
	command *exec.Cmd
}

// GetURL returns the server's base URL, which stays the same across restarts.
func (p *Process) GetURL() string { return "http://" + p.address }

func (p *Process) buildCommand(subcommand string) *exec.Cmd {
	command := exec.Command(p.BinaryPath, subcommand)
	command.Env = []string{
		"DATABASE_URL=" + p.DatabaseURL, "REDIS_URL=" + p.RedisURL, "PHOTO_DIRECTORY=" + p.PhotoDirectory,
		"HTTP_ADDRESS=" + p.address, "TRUSTED_PROXIES=127.0.0.1", "JWT_SECRET=a signing key used only by these tests",
		"PGAPPNAME=" + ApplicationName,
	}
	return command
}

// Run runs a subcommand to its end. The error includes its output.
func (p *Process) Run(subcommand string) error {
	if output, err := p.buildCommand(subcommand).CombinedOutput(); err != nil {
		return fmt.Errorf("sizerun %s: %w\n%s", subcommand, err, output)
	}
	return nil
}

// Start runs `sizerun serve` and waits until it answers.
func (p *Process) Start() error {
	if p.address == "" {
		listener, err := net.Listen("tcp", "127.0.0.1:0")
		if err != nil {
			return err
		}
		p.address = listener.Addr().String()
		if err := listener.Close(); err != nil {
			return err
		}
	}
	p.command = p.buildCommand("serve")
	if err := p.command.Start(); err != nil {
		return err
	}
	for deadline := time.Now().Add(startTimeout); time.Now().Before(deadline); time.Sleep(20 * time.Millisecond) {
		if response, err := http.Get(p.GetURL() + "/healthz"); err == nil {
			return response.Body.Close()
		}
	}
	return errors.Join(fmt.Errorf("server did not answer on %s within %s", p.address, startTimeout), p.Stop())
}

// Kill ends the process at once, as a crash would.
func (p *Process) Kill() {
	_ = p.command.Process.Kill() // The process may have exited already.
	_ = p.command.Wait()         // The status of a killed process is always an error.
}

// Stop shuts the server down gracefully.
func (p *Process) Stop() error {
	return errors.Join(p.command.Process.Signal(os.Interrupt), p.command.Wait())
}

// GetPeakMemoryMB returns the stopped process's peak resident memory.
func (p *Process) GetPeakMemoryMB() float64 {
	peak := float64(p.command.ProcessState.SysUsage().(*syscall.Rusage).Maxrss)
	if runtime.GOOS == "darwin" { // Maxrss is in bytes there, and in kilobytes on Linux.
		return peak / (1 << 20)
	}
	return peak / (1 << 10)
}
